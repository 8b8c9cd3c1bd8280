export { ObjectiveScreen as default } from '../../../src/screens/sections/personal/ObjectiveScreen';
