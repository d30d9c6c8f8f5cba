export { ReflectionsScreen as default } from '@/components/moon/ReflectionsScreen';
