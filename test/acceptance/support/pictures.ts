import {carPictures} from '../../../dev/city/pictures/car';
import {toJpeg} from '../../../dev/city/pictures/jpeg';
import {idCard, parcel} from '../../../dev/city/pictures/things';

export const parcelPicture = () => toJpeg(parcel);
export const idPicture = () => toJpeg(idCard);
export const threeCarPictures = () =>
  Promise.all(carPictures('sedan', '#1F4E9C').map(drawing => toJpeg(drawing)));
