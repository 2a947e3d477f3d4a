import type {ComponentProps} from 'react';

import {Icon, type IconName} from './Icon';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'success' | 'danger' | 'tinted';
  icon?: IconName;
}

export function Button({variant = 'tinted', icon, children, ...props}: ButtonProps) {
  return (
    <button type="button" className={`button ${variant}`} {...props}>
      {icon && <Icon name={icon} />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: IconName;
  label: string;
  variant?: 'primary' | 'plain' | 'warning';
}

export function IconButton({icon, label, variant = 'plain', ...props}: IconButtonProps) {
  return (
    <button
      type="button"
      className={`button round ${variant}`}
      aria-label={label}
      title={label}
      {...props}>
      <Icon name={icon} />
    </button>
  );
}
