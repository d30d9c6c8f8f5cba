export { PlaceScreen as default } from '@/components/moon/PlaceScreen';
