export { LocationNote } from './LocationNote';
export { LocationStatusRow } from './LocationStatusRow';
export { LocationToggle } from './LocationToggle';
export { locationForSubmit, switchOff } from './use-location';
export { SendWarning, UsedLocation } from './UsedLocation';
