export { MonthScreen as default } from '@/components/month/MonthScreen';
