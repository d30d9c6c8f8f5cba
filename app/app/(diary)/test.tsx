export { TestScreen as default } from '@/components/birth-time/TestScreen';
