import type {Area} from '../../acceptance/support/area';

export const LONG_CUSTOMER = {name: 'Sri Lakshmi Annapurna Venkataraghavan'};
export const LONG_PROVIDER = {name: 'Mohammed Abdul Rahman Kunhalikutty'};

export const longTrip = (area: Area) => ({
  pickup: {
    ...area.place('Sri Jayachamarajendra Government Polytechnic Main Gate'),
    address:
      'Flat 1204, Tower B, Prestige Lakeside Habitat, behind the water tank',
  },
  dropoff: area.place(
    'Dr. Babasaheb Ambedkar Inter-State Bus Terminus',
    3846,
    900,
  ),
});
