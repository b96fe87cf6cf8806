import {CarDetailScreen} from '@/features/car-detail/ui/CarDetailScreen';
import {CarEditorScreen} from '@/features/car-editor/ui/CarEditorScreen';
import {InspectionScreen} from '@/features/car-inspection/ui/InspectionScreen';
import {OwnerHomeScreen} from '@/features/owner-desk/ui/OwnerHomeScreen';
import {RequestsScreen} from '@/features/owner-desk/ui/RequestsScreen';
import {VehiclesScreen} from '@/features/owner-vehicles/ui/VehiclesScreen';
import {RentalBrowseScreen} from '@/features/rental-browse/ui/RentalBrowseScreen';
import {RentalScreen} from '@/features/rental-status/ui/RentalScreen';
import type {ScreenTable} from './table';

export const rentalScreens: ScreenTable = {
  homes: {owner: {component: OwnerHomeScreen, title: 'Your rentals'}},
  drawer: {
    Vehicles: {component: VehiclesScreen, title: 'Vehicles'},
    Requests: {component: RequestsScreen, title: 'Requests'},
  },
  stack: {
    RentalBrowse: {component: RentalBrowseScreen, title: 'Rent a car'},
    CarDetail: {component: CarDetailScreen, title: 'Car details'},
    Rental: {component: RentalScreen, title: 'Rental'},
    Inspection: {component: InspectionScreen, title: 'Hand-over'},
    CarEditor: {component: CarEditorScreen, title: 'Add a car'},
  },
};
