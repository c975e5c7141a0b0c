import { getSportDefinition } from '../sports';
import { Glyph } from './ui';
import { UploadedImage } from './UploadedImage';

/** The uploaded logo, else the sport's icon. */
export function CompetitionLogo({ competition, size = 20, color = 'accent' }) {
  return (
    <UploadedImage path={competition.logoUrl} width={size}>
      <Glyph
        name={getSportDefinition(competition.sportId).icon}
        size={size}
        color={color}
      />
    </UploadedImage>
  );
}
