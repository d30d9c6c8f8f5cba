import { ArticleScreen } from '@/components/legal/ArticleScreen';
import { TERMS } from '@/content/articles';

export default function TermsRoute() {
    return <ArticleScreen article={TERMS} />;
}
