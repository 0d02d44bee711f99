//! The paces card: the zone table of the app's Paces screen.

use super::row::TableRow;
use crate::cards::graphics::Color;

/// The opacity of each zone's bar, fastest zone first.
const ZONE_BAR_OPACITIES: [f32; 6] = [1.0, 0.85, 0.7, 0.55, 0.42, 0.3];

/// Gives the zone rows their bars. A detail's last part (the 400 m split) moves under the value,
/// and what precedes it (the pace to aim for) stays under the label.
pub fn style_rows(rows: &mut [TableRow]) {
    for row in rows.iter_mut() {
        (row.label_detail, row.value_detail) = row
            .label_detail
            .rsplit_once(" · ")
            .unwrap_or(("", row.label_detail));
        row.label_detail_color = Color::ACCENT;
    }
    let zone_rows = rows.iter_mut().take_while(|row| row.section.is_none());
    for (row, opacity) in zone_rows.zip(ZONE_BAR_OPACITIES) {
        row.bar_color = Some(Color::ACCENT.blend_over(Color::PANEL, opacity));
    }
}
