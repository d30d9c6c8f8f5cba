export { CalendarsScreen as default } from '@/components/calendar/CalendarsScreen';
