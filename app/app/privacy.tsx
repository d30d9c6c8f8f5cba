import { ArticleScreen } from '@/components/legal/ArticleScreen';
import { PRIVACY } from '@/content/articles';

export default function PrivacyRoute() {
    return <ArticleScreen article={PRIVACY} />;
}
