use serde_json::{Value, json};

use super::fixtures::*;
use super::image::{assert_card_snapshot, request_card};
use crate::support::TestServer;

const CARD_TYPES: [&str; 5] = ["board", "paces", "heat", "pr", "session"];
const LONG_NAME: &str = "Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley Junior";

fn build_board_with_names(names: &[&str], row_count: usize) -> Value {
    let mut request = build_board_request(row_count);
    for (index, name) in names.iter().enumerate() {
        request["rows"][index]["label"] = json!(name);
    }
    request
}

#[tokio::test]
async fn response_is_a_png_that_must_not_be_cached() {
    let server = TestServer::start().await;

    let response = server.post_json("/cards", &build_pr_request()).await;

    assert_eq!(response.headers()["content-type"], "image/png");
    assert_eq!(response.headers()["cache-control"], "no-store");
}

#[tokio::test]
async fn board_of_one_row_has_no_empty_space() {
    assert_card_snapshot("board_1_row", build_board_request(1)).await;
}

#[tokio::test]
async fn board_of_8_rows_has_one_column() {
    assert_card_snapshot("board_8_rows", build_board_request(8)).await;
}

#[tokio::test]
async fn board_of_40_rows_has_several_columns() {
    assert_card_snapshot("board_40_rows", build_board_request(40)).await;
}

#[tokio::test]
async fn board_of_200_rows_is_complete() {
    assert_card_snapshot("board_200_rows", build_board_request(200)).await;
}

#[tokio::test]
async fn long_board_is_at_most_twice_as_tall_as_it_is_wide() {
    let server = TestServer::start().await;

    for row_count in [12, 13, 23, 63, 170] {
        let card = request_card(&server, &build_board_request(row_count)).await;

        assert!(card.height <= 2 * card.width, "row_count {row_count}");
    }
}

#[tokio::test]
async fn paces_card_has_zone_bars() {
    assert_card_snapshot("paces", build_paces_request()).await;
}

#[tokio::test]
async fn paces_card_without_conditions_says_so_and_lists_race_paces() {
    let mut request = merge_fields(
        build_paces_request(),
        json!({ "conditions": null, "attribution": null }),
    );
    let race_rows = [
        ("10K", "5:53–6:00 /mi", "Finish 36:54 · 87.7–89.4 s /400 m"),
        (
            "Marathon",
            "6:25–6:32 /mi",
            "Finish 2:49:46 · 95.6–97.5 s /400 m",
        ),
    ];
    for (label, value, detail) in race_rows {
        let row =
            json!({ "label": label, "value": value, "detail": detail, "section": "Race paces" });
        request["rows"].as_array_mut().unwrap().push(row);
    }

    assert_card_snapshot("paces_without_conditions", request).await;
}

#[tokio::test]
async fn paces_above_score_180_are_greyed_under_a_warning() {
    let overrides = json!({ "conditions": build_conditions(100.0, 85.0) });

    assert_card_snapshot(
        "paces_above_cap",
        merge_fields(build_paces_request(), overrides),
    )
    .await;
}

#[tokio::test]
async fn heat_card_marks_the_score_on_the_scale() {
    assert_card_snapshot("heat", build_heat_request(84.0, 68.0)).await;
}

#[tokio::test]
async fn heat_card_above_score_180_has_a_warning() {
    assert_card_snapshot("heat_above_cap", build_heat_request(100.0, 85.0)).await;
}

#[tokio::test]
async fn temperatures_follow_the_requested_unit() {
    let request = merge_fields(build_heat_request(23.0, 10.4), json!({ "tempUnit": "C" }));

    assert_card_snapshot("heat_celsius", request).await;
}

#[tokio::test]
async fn pr_card_needs_no_conditions() {
    assert_card_snapshot("pr", build_pr_request()).await;
}

#[tokio::test]
async fn long_pr_time_and_title_fit_the_card() {
    let rows = json!([{ "label": "Marathon", "value": "2:49:46" }]);

    assert_card_snapshot("pr_overflow", build_minimal_request("pr", LONG_NAME, rows)).await;
}

#[tokio::test]
async fn session_card_names_each_verdict() {
    assert_card_snapshot("session", build_session_request()).await;
}

#[tokio::test]
async fn section_heading_repeats_in_the_next_column() {
    assert_card_snapshot("session_team", build_team_session_request(21)).await;
}

#[tokio::test]
async fn session_of_bare_rows_has_no_summary() {
    let rows = json!([
        { "label": "Rep 1", "value": "83.0 hot" },
        { "label": "Rep 2", "value": "86.0 hit" },
        { "label": "Rep 3", "value": "85.2 hit" },
        { "label": "Rep 4", "value": "90.0 cold" },
    ]);

    assert_card_snapshot(
        "session_minimal",
        build_minimal_request("session", "4 × 400 m", rows),
    )
    .await;
}

#[tokio::test]
async fn long_names_and_note_wrap_without_touching_values() {
    let names = [
        LONG_NAME,
        &"W".repeat(60),
        "Alexandria Montgomery-Whitaker Jr.",
    ];
    let note = format!(
        "Warm up 15 min.\r\n\r\n{}\n{}",
        "Drink after every rep. ".repeat(15),
        "x".repeat(135)
    );
    let request = merge_fields(build_board_with_names(&names, 4), json!({ "note": note }));

    assert_card_snapshot("overflow", request).await;
}

#[tokio::test]
async fn blank_lines_of_a_note_are_dropped() {
    let server = TestServer::start().await;
    let build_request = |note| merge_fields(build_board_request(1), json!({ "note": note }));

    let actual = request_card(&server, &build_request("Warm up\n\n \r\nDrink")).await;

    let expected = request_card(&server, &build_request("Warm up\nDrink")).await;
    assert!(actual.rgb_bytes == expected.rgb_bytes);
}

#[tokio::test]
async fn long_names_wrap_in_narrow_columns() {
    let names = [
        LONG_NAME,
        &"W".repeat(60),
        "Alexandria Montgomery",
        "Alexandria Montgomery-Whitaker",
    ];

    assert_card_snapshot("overflow_columns", build_board_with_names(&names, 16)).await;
}

#[tokio::test]
async fn markup_and_control_characters_stay_text() {
    let names = [
        "</text><script>alert(1)</script>",
        "\"Tom\" & 'Jerry' &amp; ]]>",
        "Nul\0Tab\tVT\u{b}Esc\u{1b}Line\nEnd",
    ];
    let overrides = json!({ "title": "<b>Title</b> {{ 1 + 1 }}", "note": "<!-- \u{7} --> %s" });

    assert_card_snapshot(
        "markup",
        merge_fields(build_board_with_names(&names, 3), overrides),
    )
    .await;
}

#[tokio::test]
async fn accented_latin_greek_cyrillic_and_emoji_use_bundled_fonts() {
    let names = [
        "Łukasz Şükrü Nguyễn Zoe\u{308}",
        "Δημήτρης Παπαδόπουλος",
        "Наталья Їжакевич",
        "Sam 🔥 🏃🏽‍♀️ ❤️ 😀 👍🏿 1️⃣ 🇰🇪",
    ];
    let overrides =
        json!({ "title": "Темп · Ρυθμός 🏆", "note": "Пейте воду 💧 Καλή επιτυχία 🎉" });

    assert_card_snapshot(
        "scripts",
        merge_fields(build_board_with_names(&names, 4), overrides),
    )
    .await;
}

#[tokio::test]
async fn every_row_is_drawn_on_every_card_type() {
    const ROW_COUNT: usize = 5;
    let server = TestServer::start().await;

    for card_type in CARD_TYPES {
        let request = merge_fields(build_board_request(ROW_COUNT), json!({ "type": card_type }));
        let original = request_card(&server, &request).await;
        for index in 0..ROW_COUNT {
            let mut changed_request = request.clone();
            changed_request["rows"][index]["value"] = json!("9:59");

            let changed = request_card(&server, &changed_request).await;

            assert!(
                changed.rgb_bytes != original.rgb_bytes,
                "{card_type} omits row {index}"
            );
        }
    }
}

#[tokio::test]
async fn every_card_type_draws_with_no_rows_and_an_empty_title() {
    let server = TestServer::start().await;

    for card_type in CARD_TYPES {
        let card = request_card(&server, &build_minimal_request(card_type, "", json!([]))).await;

        assert_eq!(card.width, 1080, "{card_type}");
    }
}
