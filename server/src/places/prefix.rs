//! Prefix lookup in a sorted slice.

/// Yields the items whose key starts with `prefix`, exact matches first. `items` must be sorted by
/// key.
pub fn find_by_prefix<'a, T>(
    items: &'a [T],
    prefix: &str,
    get_key: impl Fn(&T) -> &str,
) -> impl Iterator<Item = &'a T> {
    let start = items.partition_point(|item| get_key(item) < prefix);
    items[start..]
        .iter()
        .take_while(move |item| get_key(item).starts_with(prefix))
}
