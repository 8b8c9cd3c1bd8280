export { HobbiesScreen as default } from '../../../src/screens/sections/hobbies/HobbiesScreen';
