//! Prefix lookup in a sorted slice.

/// Returns the items whose key starts with `prefix`. `items` must be sorted by key.
pub fn find_by_prefix<'a, T>(items: &'a [T], prefix: &str, get_key: fn(&T) -> &str) -> &'a [T] {
    let tail = &items[items.partition_point(|item| get_key(item) < prefix)..];
    &tail[..tail.partition_point(|item| get_key(item).starts_with(prefix))]
}
