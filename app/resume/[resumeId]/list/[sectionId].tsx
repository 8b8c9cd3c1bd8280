export { ListScreen as default } from '../../../../src/screens/sections/lists/ListScreen';
