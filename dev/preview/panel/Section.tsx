import type { ReactNode } from 'react';

interface Props {
  title: string;
  isLoading?: boolean;
  children: ReactNode;
}

export function Section({ title, isLoading = false, children }: Props) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {isLoading ? <p>Waiting for the dev server…</p> : children}
    </section>
  );
}
