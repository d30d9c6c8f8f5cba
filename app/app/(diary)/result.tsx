export { ResultScreen as default } from '@/components/birth-time/ResultScreen';
