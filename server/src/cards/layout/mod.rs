//! Composes a card from a request. Lengths are pixels on a card 1080 px wide.

mod columns;
mod conditions;
mod figures;
mod frame;
mod heat;
mod paces;
mod panel;
mod pr;
mod row;
mod session;
mod table;

use self::row::TableRow;
use self::table::Table;
use super::graphics::{Align, Block, Fonts};
use super::request::{CardRequest, CardRow, CardType};

const MIN_CARD_WIDTH: f32 = 1080.0;
/// The side length towards which a multi-column card is scaled down. `MIN_CARD_WIDTH` takes
/// precedence, so only the request's text limits bound the height of a single-column card.
const MAX_CARD_SIDE: f32 = 4096.0;
const MARGIN: f32 = 56.0;
const GAP: f32 = 28.0;
const CONTENT_WIDTH: f32 = MIN_CARD_WIDTH - 2.0 * MARGIN;
/// Flexible parts stretch towards a 4:5 portrait card.
const TARGET_CONTENT_HEIGHT: f32 = 1350.0 - 2.0 * MARGIN;

/// Stacks the header, the type's hero, the table of the remaining rows and the footer.
pub fn build_card(fonts: &mut Fonts, request: &CardRequest) -> Block {
    let (hero_rows, table_rows) = request.rows.split_at(count_hero_rows(request));
    let table = Table::new(fonts, &convert_table_rows(request, table_rows));

    // The other parts grow with a multi-column table, to stay in proportion to it.
    let scale = (table.width / CONTENT_WIDTH).sqrt();
    let width = table.width / scale;
    let header = frame::build_header(fonts, request, width);
    let footer = frame::build_footer(fonts, request, width);
    let mut spare_height = TARGET_CONTENT_HEIGHT
        - footer.height
        - add_gap(header.height)
        - add_gap(table.measure_height());

    let hero_height = spare_height - GAP;
    let hero = match request.card_type {
        CardType::Board | CardType::Paces => Block::default(),
        CardType::Heat => heat::build_hero(fonts, request, width, hero_height),
        CardType::Pr => pr::build_hero(fonts, hero_rows.first(), width, hero_height),
        CardType::Session => session::build_summary(fonts, hero_rows, width),
    };
    spare_height -= add_gap(hero.height);

    let parts = [
        header.with_scale(scale),
        hero.with_scale(scale),
        table.into_block(spare_height),
        footer.with_scale(scale),
    ];
    let content = Block::stack_vertically(parts, GAP * scale, Align::Start);
    limit_size(content.with_padding(MARGIN, MARGIN))
}

/// Scales `card` down towards `MAX_CARD_SIDE`, but not below `MIN_CARD_WIDTH`.
fn limit_size(card: Block) -> Block {
    let scale = (MAX_CARD_SIDE / card.width.max(card.height)).max(MIN_CARD_WIDTH / card.width);
    card.with_scale(scale.min(1.0))
}

/// Returns the vertical space that a part of `height` takes in the card's stack.
fn add_gap(height: f32) -> f32 {
    if height > 0.0 { height + GAP } else { 0.0 }
}

fn count_hero_rows(request: &CardRequest) -> usize {
    match request.card_type {
        CardType::Board | CardType::Paces | CardType::Heat => 0,
        CardType::Pr => request.rows.len().min(1),
        CardType::Session => session::count_summary_rows(request),
    }
}

fn convert_table_rows<'a>(request: &CardRequest, rows: &'a [CardRow]) -> Vec<TableRow<'a>> {
    let mut table_rows: Vec<_> = rows.iter().map(TableRow::from).collect();
    match request.card_type {
        CardType::Paces => paces::style_rows(&mut table_rows),
        CardType::Pr => pr::style_rows(&mut table_rows),
        CardType::Board | CardType::Heat | CardType::Session => {}
    }
    let has_paces = matches!(request.card_type, CardType::Board | CardType::Paces);
    if has_paces && conditions::is_above_cap(request) {
        table_rows.iter_mut().for_each(TableRow::mute_colors);
    }
    table_rows
}
