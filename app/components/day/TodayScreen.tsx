import { FixedScreen } from '@/components/ui';
import { Pad } from './Pad';
import { PadMasthead } from './PadMasthead';

export function TodayScreen() {
    return (
        <FixedScreen header={<PadMasthead />}>
            <Pad />
        </FixedScreen>
    );
}
