import { View, type ViewProps } from 'react-native';

const SHADOW = { boxShadow: '0 1px 4px rgba(23, 23, 23, 0.12)' };

export function Card({ isTinted, className = '', style, ...viewProps }: ViewProps & { isTinted?: boolean }) {
  return (
    <View
      {...viewProps}
      className={`rounded-xl ${isTinted ? 'bg-tint' : 'bg-card'} ${className}`}
      style={[SHADOW, style]}
    />
  );
}
