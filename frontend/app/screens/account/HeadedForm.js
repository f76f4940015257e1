import { FormScreen } from '../../../src/components/form/FormScreen';
import { Heading } from './Heading';

/** A form screen that opens with a `Heading`. `heading` holds its props, and its sentence as `text`. */
export const HeadedForm = ({ heading: { text, ...heading }, submitLabel, children, ...screen }) => (
  <FormScreen title="Doorsill" submit={{ label: submitLabel }} {...screen}>
    <Heading {...heading}>{text}</Heading>
    {children}
  </FormScreen>
);
