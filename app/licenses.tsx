export { LicensesScreen as default } from '../src/screens/settings/LicensesScreen';
