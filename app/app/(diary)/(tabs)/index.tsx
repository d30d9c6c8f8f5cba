export { TodayScreen as default } from '@/components/day/TodayScreen';
