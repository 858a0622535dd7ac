export { useNameDaysQuery } from './hooks/useNameDaysQuery';
export { AddressBookScreen } from './screens/AddressBookScreen';
export { NameDaysScreen } from './screens/NameDaysScreen';
