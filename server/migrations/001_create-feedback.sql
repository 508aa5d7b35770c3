-- Up Migration
create table feedback (
  id uuid primary key,
  category text not null,
  text text not null,
  question_id text,
  -- From the device clock, which can be wrong.
  created_at timestamptz not null,
  received_at timestamptz not null default now(),
  -- Null until the SMTP server has accepted the mail.
  mailed_at timestamptz
);

-- Down Migration
drop table feedback;
