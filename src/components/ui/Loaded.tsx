import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { errorMessage } from '@/rules/errorMessage';
import { space, useColours } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Loading() {
  const { primary } = useColours();
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={primary} style={styles.fill} />
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's loading and error states, and hands its data to the children. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be loaded"
      message={errorMessage(query.error)}
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: space.xxxl } });
