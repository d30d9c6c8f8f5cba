import type { Article } from '@phaseleaf/contract';
import { StackBar } from '@/components/navigation/StackBar';
import { Card, Screen, Text } from '@/components/ui';

type Props = { article: Article };

export function ArticleScreen({ article }: Props) {
    return (
        <Screen header={<StackBar title={article.title} />}>
            {article.sections.map(({ heading, text }) => (
                <Card key={heading}>
                    <Text role="heading" variant="heading">
                        {heading}
                    </Text>
                    <Text selectable color="muted">
                        {text}
                    </Text>
                </Card>
            ))}
        </Screen>
    );
}
