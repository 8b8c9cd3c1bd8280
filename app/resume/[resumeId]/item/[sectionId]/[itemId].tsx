export { ItemScreen as default } from '../../../../../src/screens/sections/items/ItemScreen';
