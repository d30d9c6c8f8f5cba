import { MissingScreen } from '@/components/feedback/MissingScreen';

export default function NotFoundRoute() {
    return <MissingScreen />;
}
