-- One row for each code sent. Rows outlive their codes because the per-address limits count them.
CREATE TABLE sign_in_codes (
    id           bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    email_sha256 bytea NOT NULL,
    -- NULL until the SMTP server has accepted the email.
    code_hash    text,
    try_count    integer NOT NULL DEFAULT 0,
    is_used      boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON sign_in_codes (email_sha256);
