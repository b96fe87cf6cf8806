import {carPictures} from '../../../dev/city/pictures/car';
import {toJpeg} from '../../../dev/city/pictures/jpeg';
import {parcel} from '../../../dev/city/pictures/things';

export const parcelPicture = () => toJpeg(parcel);
export const threeCarPictures = () =>
  Promise.all(carPictures('sedan', '#1F4E9C').map(drawing => toJpeg(drawing)));
