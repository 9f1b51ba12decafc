import type { ModelList } from '@aside/contract';
import { useEffect, useState, type ReactElement } from 'react';

export function DemoNote(): ReactElement {
  const [isDemo, setDemo] = useState(false);
  useEffect(() => {
    fetch('/models')
      .then(response => response.json())
      .then((list: ModelList) => setDemo(list.demo))
      // The extension says when the server cannot be reached.
      .catch(() => {});
  }, []);

  // It keeps its room while hidden, so that the guide does not jump when the answer comes.
  return (
    <p className="demo" style={{ visibility: isDemo ? 'visible' : 'hidden' }}>
      Stand-ins are giving demo answers. For real ones, put a key such as{' '}
      <code>ASIDE_OPENAI_KEY</code> in <code>.env</code> and restart.
    </p>
  );
}
