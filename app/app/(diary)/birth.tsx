export { BirthDataScreen as default } from '@/components/birth/BirthDataScreen';
