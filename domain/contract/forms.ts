import * as yup from 'yup';
import {ROLES} from '../accounts/user';
import {parseLicence} from '../input/licence';
import {parseName} from '../input/name';
import {parsePlate} from '../input/plate';
import {LIMITS, TEXT_LIMITS} from '../limits';
import {
  classesFor,
  needsVehicle,
  PROVIDER_KINDS,
  TRAVEL_MODES,
} from '../providers/provider';
import {VEHICLE_CLASSES} from '../providers/vehicle';
import {CAR_CATEGORIES, CAR_SEATS, FUELS, TRANSMISSIONS} from '../rentals/car';
import {addDays, dayOf} from '../time';
import {
  choice,
  id,
  money,
  place,
  text,
  typed,
  whole,
  type SchemaContext,
} from './fields';

export const profileForm = yup.object({
  name: typed(parseName),
  roles: yup
    .array(choice(ROLES))
    .min(1, 'Choose at least one.')
    .max(ROLES.length)
    .required(),
});

const dropped = yup
  .mixed()
  .transform(() => null)
  .nullable()
  .default(null);

export const applicationForm = yup.object({
  kind: choice(PROVIDER_KINDS),
  mode: choice(TRAVEL_MODES).default('vehicle'),
  idPhotoKey: id.required('Add a photo of your ID.'),
  licenceNo: typed(parseLicence)
    .nullable()
    .when(['kind', 'mode'], ([kind, mode], schema) =>
      needsVehicle(kind, mode)
        ? schema.nonNullable('Enter your licence number.')
        : dropped,
    ),
  vehicle: yup
    .object({
      class: choice(VEHICLE_CLASSES),
      model: text(TEXT_LIMITS.title).required('Enter the make and model.'),
      plate: typed(parsePlate),
    })
    .nullable()
    .when(['kind', 'mode'], ([kind, mode], schema) =>
      needsVehicle(kind, mode)
        ? schema
            .shape({
              class: choice(classesFor(kind), 'Choose your kind of vehicle.'),
            })
            .required('Enter your vehicle.')
        : dropped,
    ),
});

const photoKeys = yup
  .array(id)
  .min(1, 'Add at least one photo.')
  .max(LIMITS.carPhotos, `You can add up to ${LIMITS.carPhotos} photos.`)
  .required();

const day = yup
  .string()
  .required()
  .test(
    'day',
    'That is not a date.',
    value => /^\d{4}-\d\d-\d\d$/.test(value) && addDays(value, 0) === value,
  );

const MOST_BLOCKED = LIMITS.rentalDaysAhead + LIMITS.rentalDays;

export const carForm = yup.object({
  make: text(TEXT_LIMITS.title).required(
    'Enter the make, such as Maruti Suzuki.',
  ),
  model: text(TEXT_LIMITS.title).required('Enter the model, such as Swift.'),
  year: whole(0, 9999)
    .typeError('Enter a year, such as 2022.')
    .test(
      'built',
      'Enter the year it was made, from 1990 on.',
      (year, {options}) => {
        const today = dayOf((options.context as SchemaContext).now());
        return year >= 1990 && year <= parseInt(today, 10);
      },
    ),
  category: choice(CAR_CATEGORIES, 'Choose the kind of car.'),
  seats: whole(CAR_SEATS.least, CAR_SEATS.most),
  transmission: choice(TRANSMISSIONS, 'Choose manual or automatic.'),
  fuel: choice(FUELS, 'Choose what it runs on.'),
  dailyRate: money(100_00, 1_00_000_00),
  plate: typed(parsePlate),
  photoKeys,
  city: text(TEXT_LIMITS.label).required('Choose the city.'),
  place: place.required('Choose where you hand the car over.'),
  blockedDates: yup
    .array(day)
    .max(MOST_BLOCKED, `You can block up to ${MOST_BLOCKED} dates.`)
    .default([]),
});

export const inspectionForm = yup.object({
  odometerKm: whole(0, 2_000_000),
  fuelPercent: whole(0, 100),
  photoKeys,
});

export const ratingForm = yup.object({
  stars: whole(1, 5),
  comment: text(TEXT_LIMITS.comment),
});

export const messageForm = yup.object({
  text: text(TEXT_LIMITS.message).required('Type a message.'),
});

export const reportForm = yup.object({
  text: text(TEXT_LIMITS.report).required('Tell us what went wrong.'),
  photoKey: id.nullable().default(null),
});
