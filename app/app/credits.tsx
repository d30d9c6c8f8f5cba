import { ArticleScreen } from '@/components/legal/ArticleScreen';
import { CREDITS } from '@/content/articles';

export default function CreditsRoute() {
    return <ArticleScreen article={CREDITS} />;
}
