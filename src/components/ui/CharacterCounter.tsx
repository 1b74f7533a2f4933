import type {ReactElement} from 'react';
import Typography from './Typography';

interface Props {
  text: string;
  maxLength: number;
}

export default function CharacterCounter({
  text,
  maxLength,
}: Props): ReactElement {
  const {length} = text.trim();
  return (
    <Typography
      variant="caption"
      color={length > maxLength ? 'danger' : 'muted'}
      align="right">
      {length} / {maxLength}
    </Typography>
  );
}
