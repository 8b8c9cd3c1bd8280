export { HeadlineScreen as default } from '../../../src/screens/sections/personal/HeadlineScreen';
