export { PersonalDetailsScreen as default } from '../../../src/screens/sections/personal/PersonalDetailsScreen';
