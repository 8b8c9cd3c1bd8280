export { SkillsScreen as default } from '../../../src/screens/sections/skills/SkillsScreen';
