import { type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import {
  type ApiLocation,
  findApiLocation,
  formatApiLocation,
  getViewStart,
  listViewNames,
  type ViewName,
} from '@/lib/apiDocs/apiLocation';
import type { ApiItem, LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { createBreadcrumbs, formatApiAddress } from '@/lib/apiDocs/apiPaths';
import { parseDocAddress } from '@/lib/learn/DocAddress';

import { DocContent } from '../learn/DocContent';
import { MarkdownBlock } from '../markdown/MarkdownBlock';
import { MarkdownReader } from '../markdown/MarkdownReader';
import { READING_COLUMN_CLASSES } from '../markdown/readingColumn';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ApiItemHeader, DeclarationCard } from './ApiItemHeader';
import { ApiRowList } from './ApiRowList';

interface ApiPageBodyProps {
  loadedPage: LoadedApiPage;
  /** The path in the viewer's address, which can be a private one. */
  requestedPath: string;
  position: string;
  navigation: DocNavigation;
}

function getViewLabel({ kind }: ApiItem, viewName: ViewName): string {
  if (viewName === 'description') return 'About';
  if (viewName === 'implementations') return kind === 'trait' ? 'Types' : 'Traits';
  return kind === 'module' || kind === 'crate' ? 'Items' : 'Methods';
}

/** The description's first paragraph, after any notes such as "Deprecated". */
function ItemSummary({ item: { description } }: { item: ApiItem }): ReactNode {
  const { blockTypes, getBlock } = description;
  const leadingTypes = blockTypes.slice(0, blockTypes.indexOf('paragraph') + 1);
  return leadingTypes.map((type, index) => {
    const block = type === 'note' || type === 'paragraph' ? getBlock(index) : undefined;
    return block && <MarkdownBlock key={index} token={block} />;
  });
}

/** A scroll position is reported after a delay, and is dropped once another view has opened. */
function useLocationUpdate(
  { requestedPath, navigation }: ApiPageBodyProps,
  location: ApiLocation,
): (changes: Partial<ApiLocation>) => void {
  const locationRef = useRef<ApiLocation>(null);
  useLayoutEffect(() => {
    locationRef.current = location;
    return () => {
      locationRef.current = null;
    };
  });
  return useCallback(
    (changes) => {
      if (locationRef.current === null) return;
      const position = formatApiLocation({ ...locationRef.current, ...changes });
      navigation.reportPosition({ source: 'api', path: requestedPath, position });
    },
    [navigation, requestedPath],
  );
}

function ApiView({ location, ...props }: ApiPageBodyProps & { location: ApiLocation }): ReactNode {
  const {
    loadedPage: { path, page },
    requestedPath,
    navigation,
  } = props;
  const { viewName, detail } = location;
  const item = detail?.item ?? page.item;
  const viewNames = detail ? [] : listViewNames(page);
  const openUrl = useOpenUrl();
  const updateLocation = useLocationUpdate(props, location);
  const reportScrollAddress = useCallback(
    (scrollAddress: string) => updateLocation({ scrollAddress }),
    [updateLocation],
  );

  function openTarget(target: string): void {
    const isOnPage = target.startsWith('#');
    const address = parseDocAddress(isOnPage ? formatApiAddress(requestedPath, target) : target);
    if (address === null) openUrl(target);
    else navigation.openAddress(address);
  }

  const title = (
    <ApiItemHeader item={item} breadcrumbs={createBreadcrumbs(path, item !== page.item)} />
  );
  const tabs = viewNames.length > 1 && (
    <SegmentedControl
      label="Part of the page"
      options={viewNames.map((value) => ({ value, label: getViewLabel(item, value) }))}
      value={viewName}
      onChange={(value) => updateLocation(getViewStart(value))}
    />
  );

  if (viewName === 'description') {
    return (
      <MarkdownReader
        page={item.description}
        label={`About ${item.name}`}
        header={
          <View className={`${READING_COLUMN_CLASSES} gap-3 pt-3`}>
            {title}
            {tabs}
            <DeclarationCard item={item} />
          </View>
        }
        address={location.scrollAddress}
        onAddressChange={reportScrollAddress}
      />
    );
  }
  return (
    <ApiRowList
      rows={page[viewName]}
      label={getViewLabel(item, viewName)}
      introduction={
        <>
          {title}
          <ItemSummary item={item} />
        </>
      }
      tabs={tabs}
      location={location}
      onLocationChange={updateLocation}
      onOpenTarget={openTarget}
    />
  );
}

export function ApiPageBody(props: ApiPageBodyProps): ReactNode {
  const { path, page } = props.loadedPage;
  const location = findApiLocation(page, props.position);
  return (
    <DocContent source="api" path={path} navigation={props.navigation}>
      <ApiView key={location.detail?.anchor ?? location.viewName} location={location} {...props} />
    </DocContent>
  );
}
