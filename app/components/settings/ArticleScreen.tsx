import { StackBar } from '@/components/navigation/StackBar';
import { Card, Screen, Text } from '@/components/ui';
import type { Article } from '@/content/articles';

type Props = { article: Article };

export function ArticleScreen({ article }: Props) {
    return (
        <Screen header={<StackBar title={article.title} />}>
            {article.sections.map(({ heading, text }) => (
                <Card key={heading}>
                    <Text role="heading" variant="heading">
                        {heading}
                    </Text>
                    <Text color="muted">{text}</Text>
                </Card>
            ))}
        </Screen>
    );
}
