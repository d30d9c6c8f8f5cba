import { MissingScreen } from '@/components/frame/MissingScreen';

export default function NotFoundRoute() {
    return <MissingScreen />;
}
