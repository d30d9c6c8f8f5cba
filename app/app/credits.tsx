import { ArticleScreen } from '@/components/settings/ArticleScreen';
import { CREDITS } from '@/content/articles';

export default function CreditsRoute() {
    return <ArticleScreen article={CREDITS} />;
}
