use anyhow::Context;

use super::graphics::{Color, FontCatalog, Fonts, Rasterizer};
use super::layout::build_card;
use super::request::CardRequest;

/// Draws one card at a time. Between cards it holds only fonts and glyph bitmaps.
pub struct Renderer {
    fonts: Fonts,
    rasterizer: Rasterizer,
}

impl Renderer {
    pub fn new(catalog: FontCatalog) -> Self {
        Self {
            fonts: Fonts::new(catalog),
            rasterizer: Rasterizer::new(),
        }
    }

    pub fn render_card(&mut self, request: &CardRequest) -> anyhow::Result<Vec<u8>> {
        let card = build_card(&mut self.fonts, request);
        self.rasterizer
            .render_png(&mut self.fonts, &card, Color::PAGE)
            .context("cannot encode the card as PNG")
    }
}
