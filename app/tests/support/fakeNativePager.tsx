import { Component } from 'react';
import { Platform, View } from 'react-native';

export const SLIDE_MS = 300;

let mounted: FakeNativePager;

export const nativePager = () => mounted;

export const setPage = jest.fn((pager, page) => pager.setPage(page));

/** The native half of react-native-pager-view 8.0.3, which sends each platform's events. */
class FakeNativePager extends Component<any> {
    /** The page that the user sees once the pager has come to rest. */
    page = this.props.initialPage;
    /** Runs once, when React has next committed the pager and has not yet run its effects. */
    afterNextCommit?: () => void;

    private slide?: { from: number; startedAt: number; timer: ReturnType<typeof setTimeout> };

    componentDidMount() {
        mounted = this;
        if (Platform.OS === 'android') this.sendSoon('onPageSelected', { position: this.page });
    }

    componentDidUpdate() {
        const run = this.afterNextCommit;
        this.afterNextCommit = undefined;
        run?.();
    }

    componentWillUnmount() {
        this.stopSlide();
    }

    setPage(page: number) {
        if (page === this.page) return;
        if (Platform.OS === 'android')
            this.sendSoon('onPageScrollStateChanged', { pageScrollState: 'settling' });
        this.sendSoon('onPageSelected', { position: page });

        if (Platform.OS === 'ios' && this.slide) {
            // SwiftUI writes the nearest page over a selection that changes during a slide.
            const isPastHalfway = Date.now() - this.slide.startedAt > SLIDE_MS / 2;
            this.page = isPastHalfway ? this.page : this.slide.from;
            this.sendSoon('onPageSelected', { position: this.page });
            return;
        }
        this.stopSlide();
        const timer = setTimeout(() => this.rest(), SLIDE_MS);
        this.slide = { from: this.page, startedAt: Date.now(), timer };
        this.page = page;
    }

    /** Leaves the finger down, past the middle of the way to the next page if there is one. */
    drag(step: 1 | -1) {
        this.stopSlide();
        this.send('onPageScrollStateChanged', { pageScrollState: 'dragging' });
        if (!this.props.children[this.page + step]) return;
        this.scrollTo(this.page + 0.6 * step);
        this.page += step;
        this.send('onPageSelected', { position: this.page });
    }

    swipe(step: 1 | -1) {
        this.drag(step);
        this.send('onPageScrollStateChanged', { pageScrollState: 'settling' });
        this.rest();
    }

    rest() {
        this.stopSlide();
        this.scrollTo(this.page);
        this.send('onPageScrollStateChanged', { pageScrollState: 'idle' });
    }

    /** The date on the page that the user sees, whatever the app believes. */
    dateInView() {
        return this.props.children[this.page].props.children.key;
    }

    private scrollTo(position: number) {
        this.send('onPageScroll', { position: Math.floor(position), offset: position % 1 });
    }

    private stopSlide() {
        clearTimeout(this.slide?.timer);
        this.slide = undefined;
    }

    private send(name: string, nativeEvent: object) {
        this.props[name]({ nativeEvent });
    }

    /** What a command causes comes back from the UI thread, after the call has returned. */
    private sendSoon(name: string, nativeEvent: object) {
        setTimeout(() => this.send(name, nativeEvent));
    }

    render() {
        return <View testID={this.props.testID}>{this.props.children}</View>;
    }
}

export const fakePagerModule = {
    __esModule: true,
    default: FakeNativePager,
    Commands: { setPage },
};
