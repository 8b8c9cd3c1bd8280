export { TabLayout as default } from '../../src/screens/navigation/TabLayout';
