import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { type BadFile, placeOf } from '@/domain/files/problems';
import type { Display } from '@/domain/display/display';
import { layout } from '@/styles';

export function Refusal({
  refusal,
  display,
}: {
  refusal: BadFile;
  display: Display;
}): ReactElement {
  const { problems, total, needsDateOrder } = refusal;
  return (
    <>
      {!needsDateOrder && <Notice message="This file cannot be imported. Nothing was changed." />}
      <Card
        title={
          needsDateOrder
            ? 'Which comes first in this file’s dates?'
            : total > 1
              ? display.count(total, 'problem')
              : undefined
        }
        style={layout.stack}
      >
        {problems.map((problem, index) => (
          <View key={index} accessible>
            {problem.row !== undefined && <Text preset="label">{placeOf(problem)}</Text>}
            <Text>{problem.message}</Text>
          </View>
        ))}
        <Footnote>
          {total > problems.length && `And ${display.number(total - problems.length)} more.`}
        </Footnote>
      </Card>
    </>
  );
}
