import type {ReactNode} from 'react';

import {Icon, type IconName} from './Icon';

interface PanelProps {
  title: string;
  icon: IconName;
  caption?: string;
  /** A control at the end of the header. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Panel({title, icon, caption, accessory, children}: PanelProps) {
  return (
    <section className="panel stack" aria-label={title}>
      <header className="row">
        <span className="icon-tile">
          <Icon name={icon} />
        </span>
        <div className="grow">
          <h2>{title}</h2>
          {caption && <p className="caption">{caption}</p>}
        </div>
        {accessory}
      </header>
      {children}
    </section>
  );
}
