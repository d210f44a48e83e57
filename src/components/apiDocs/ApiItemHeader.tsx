import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ApiItem, Signature } from '@/lib/apiDocs/ApiPage';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SignatureText } from './SignatureText';
import { SourceButton } from './SourceButton';

interface ApiItemHeaderProps {
  item: ApiItem;
  /** The linked path of the item's parent module or type. */
  breadcrumbs: Signature;
}

export function ApiItemHeader({ item, breadcrumbs }: ApiItemHeaderProps): ReactNode {
  const { kind, name, since, source } = item;
  return (
    <View>
      {breadcrumbs.code !== '' && <SignatureText signature={breadcrumbs} />}
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="display" className="max-w-full">
            {name}
          </Text>
          <Badge label={upperFirst(kind)} />
          {since !== undefined && <Badge label={`Since ${since}`} />}
        </View>
        {source && <SourceButton source={source} />}
      </View>
    </View>
  );
}

export function DeclarationCard({ item: { signatures } }: { item: ApiItem }): ReactNode {
  if (signatures.length === 0) return null;
  return (
    <Card className="gap-2 px-3 py-2">
      {signatures.map((signature) => (
        <SignatureText key={signature.code} signature={signature} />
      ))}
    </Card>
  );
}
