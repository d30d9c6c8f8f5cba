import { ArticleScreen } from '@/components/settings/ArticleScreen';
import { PRIVACY } from '@/content/articles';

export default function PrivacyRoute() {
    return <ArticleScreen article={PRIVACY} />;
}
