import type {ReactElement} from 'react';
import Column from '../ui/Column';
import Typography from '../ui/Typography';

interface Props {
  title: string;
  message: string;
  align?: 'center';
}

export default function StepHeading({
  title,
  message,
  align,
}: Props): ReactElement {
  return (
    <Column>
      <Typography role="heading" variant="hero" align={align}>
        {title}
      </Typography>
      <Typography color="body" align={align}>
        {message}
      </Typography>
    </Column>
  );
}
