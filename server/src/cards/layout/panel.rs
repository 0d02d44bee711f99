use crate::cards::graphics::{Block, Color};

pub const BORDER_WIDTH: f32 = 2.0;
pub const INNER_RADIUS: f32 = 24.0;

/// Puts `content` on a rounded panel, which adds `BORDER_WIDTH` on every side.
pub fn build_panel(content: Block) -> Block {
    content
        .with_background(INNER_RADIUS, Color::PANEL)
        .with_padding(BORDER_WIDTH, BORDER_WIDTH)
        .with_background(INNER_RADIUS + BORDER_WIDTH, Color::BORDER)
}

pub fn build_divider(width: f32) -> Block {
    Block::from_rectangle(width, BORDER_WIDTH, 0.0, Color::BORDER)
}
