//! Card requests with invented athletes. They use only characters that the bundled fonts cover.

use serde_json::{Value, json};

const GIVEN_NAMES: [&str; 11] = [
    "Eli",
    "Jonah",
    "Theo",
    "Maya",
    "Sam",
    "Priya",
    "Zoë",
    "Nora",
    "Mateo",
    "Imani",
    "Alexandria",
];
const FAMILY_NAMES: [&str; 13] = [
    "Navarro",
    "Reyes",
    "Lindqvist",
    "Okafor",
    "Whitaker",
    "Raman",
    "Castillo",
    "Beck",
    "Nguyễn",
    "O’Connell",
    "Park",
    "Abernathy",
    "Díaz",
];

/// Returns `request` with the properties of `overrides` set.
pub fn merge_fields(mut request: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().unwrap() {
        request[key] = value.clone();
    }
    request
}

fn get_athlete_name(index: usize) -> String {
    format!(
        "{} {}",
        GIVEN_NAMES[index % GIVEN_NAMES.len()],
        FAMILY_NAMES[index % FAMILY_NAMES.len()]
    )
}

fn format_duration(seconds: usize) -> String {
    format!("{}:{:02}", seconds / 60, seconds % 60)
}

pub fn build_conditions(temp_f: f64, dew_f: f64) -> Value {
    let score = temp_f + dew_f;
    let penalty_pct = ((score - 100.0) / 8.0).clamp(0.0, 10.0);
    json!({ "tempF": temp_f, "dewF": dew_f, "score": score, "penaltyPct": penalty_pct })
}

/// Has only the required fields and conditions.
pub fn build_minimal_request(card_type: &str, title: &str, rows: Value) -> Value {
    json!({ "type": card_type, "title": title, "rows": rows, "conditions": build_conditions(84.0, 68.0) })
}

fn build_request(card_type: &str, title: &str, subtitle: &str, rows: Value) -> Value {
    let optional_fields = json!({ "subtitle": subtitle, "attribution": "Weather data by Open-Meteo.com (CC BY 4.0)" });
    merge_fields(
        build_minimal_request(card_type, title, rows),
        optional_fields,
    )
}

pub fn build_board_request(row_count: usize) -> Value {
    let rows = (0..row_count).map(|index| {
        let paces = [362, 373].map(|seconds| seconds + index * 2);
        let splits = paces.map(|pace| pace as f64 * 400.0 / 1609.344);
        json!({
            "label": get_athlete_name(index),
            "value": format!("{} /mi", paces.map(format_duration).join("–")),
            "detail": format!("{:.1}–{:.1} s /400 m", splits[0], splits[1]),
        })
    });
    let request = build_request(
        "board",
        "Sub-T · 4–6 min reps",
        "Varsity · 1200 m · Tue, Jul 14",
        rows.collect(),
    );
    merge_fields(
        request,
        json!({ "note": "5 × 1200 m, 90 s jog. Drink after every rep." }),
    )
}

pub fn build_paces_request() -> Value {
    let rows = json!([
        { "label": "LT2", "value": "6:24–6:36 /mi", "detail": "Aim 6:30 · 95.5–98.3 s /400 m" },
        { "label": "Sub-T", "value": "6:40–6:51 /mi", "detail": "Aim 6:45 · 99.3–102.2 s /400 m" },
        { "label": "LT1", "value": "6:55–7:10 /mi", "detail": "Aim 7:03 · 103.1–106.9 s /400 m" },
        { "label": "Steady", "value": "7:21–7:48 /mi", "detail": "109.6–116.3 s /400 m" },
        { "label": "Long Run", "value": "7:56–8:47 /mi", "detail": "118.3–130.9 s /400 m" },
        { "label": "Easy", "value": "8:27–9:26 /mi", "detail": "126.0–140.6 s /400 m" },
    ]);
    build_request("paces", "Maya Okafor", "5000 m 17:42 · 4–6 min reps", rows)
}

pub fn build_heat_request(temp_f: f64, dew_f: f64) -> Value {
    let request = build_request("heat", "Austin, TX · Tue 6 PM", "", json!([]));
    merge_fields(
        request,
        json!({ "conditions": build_conditions(temp_f, dew_f) }),
    )
}

pub fn build_pr_request() -> Value {
    json!({
        "type": "pr",
        "title": "Maya Okafor",
        "rows": [
            { "label": "5000 m", "value": "17:42" },
            { "label": "Faster by", "value": "0:19" },
        ],
    })
}

pub fn build_session_request() -> Value {
    let rows = json!([
        { "label": "Target", "value": "4:58–5:06" },
        { "label": "On target", "value": "3 of 5" },
        { "label": "Average", "value": "5:02.7" },
        { "label": "Rep 1", "value": "4:54.8", "detail": "3.1 s fast", "verdict": "hot" },
        { "label": "Rep 2", "value": "5:00.2", "verdict": "hit" },
        { "label": "Rep 3", "value": "5:03.0", "verdict": "hit" },
        { "label": "Rep 4", "value": "5:04.6", "verdict": "hit" },
        { "label": "Rep 5", "value": "5:10.9", "detail": "4.4 s slow", "verdict": "cold" },
    ]);
    build_request(
        "session",
        "Maya Okafor",
        "Sub-T · 5 × 1200 m · Tue, Jul 14",
        rows,
    )
}

pub fn build_team_session_request(athlete_count: usize) -> Value {
    let summary_rows = [
        json!({ "label": "Athletes", "value": athlete_count.to_string() }),
        json!({ "label": "On target", "value": "75%" }),
    ];
    let athlete_rows = (0..athlete_count).map(|index| {
        json!({
            "label": get_athlete_name(index),
            "value": format!("{} of 4 hit", 4 - index % 3),
            "detail": format!("average {}.7", format_duration(272 + index * 3)),
            "section": format!("Pack {}", index / 7 + 1),
        })
    });
    let rows = summary_rows.into_iter().chain(athlete_rows).collect();
    build_request(
        "session",
        "Team workout",
        "Sub-T · 4 × 1200 m · Tue, Jul 14",
        rows,
    )
}
