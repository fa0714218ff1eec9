-- The rows of a small city, as the service of commit 3b187b0 wrote them under migrations 0000 and 0001.
INSERT INTO "checkups" ("id", "resident_id", "request_id", "date", "venue", "results", "photo_key", "submitted_at", "status", "rejection_reason", "points", "reviewed_at", "reviewed_by") OVERRIDING SYSTEM VALUE VALUES
  ('a32646c7-491f-4a10-ace2-30ae8df7a32c', '21783e54-d955-42ea-9f53-5f386a70eaad', '74510f36-af7f-4d3d-b778-a75c58035842', '2027-10-01', '保健センター', '{"heightCm": 160, "weightKg": 54}', NULL, '2027-10-12 00:00:31.392+00', 'approved', NULL, '50', '2027-10-12 00:00:31.546+00', 'demo'),
  ('40745426-88f2-4d4b-9eae-9becca01aa5b', '21783e54-d955-42ea-9f53-5f386a70eaad', 'e0487bf1-5b3d-41ac-9729-6e49bb33df2b', '2027-10-08', '市民病院', '{"heightCm": 170}', 'c7adfad4-9f4d-424b-bc82-3bf6678afb74', '2027-10-12 00:00:31.68+00', 'pending', NULL, '0', NULL, NULL);
INSERT INTO "companies" ("id", "name", "join_code", "sample") OVERRIDING SYSTEM VALUE VALUES
  ('eefd8a89-c37c-4ccc-b81f-e2a8a621ec28', '川辺工業', 'PZF94WQU', 'false'),
  ('93129a41-e5d0-4a84-a068-13326e49c5d8', '川辺工業', 'VHTX5JF5', 'false');
INSERT INTO "course_photos" ("key", "touched_at") OVERRIDING SYSTEM VALUE VALUES
  ('bee32375-7a7e-4560-9bcb-18801722e45b', '2027-10-12 00:00:21.451+00');
INSERT INTO "course_progress" ("resident_id", "course_id", "status", "checkpoints_hit", "legs", "finished_at", "awarded") OVERRIDING SYSTEM VALUE VALUES
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '29e190a4-0d84-4e6d-ac1f-fa951b14232f', 'active', '{}', '[{"to": null, "from": {"date": "2027-10-12", "steps": 0}}]', NULL, '0'),
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '35289bbb-dc24-472a-86c8-fb96e070a2a5', 'active', '{1}', '[]', NULL, '0');
INSERT INTO "courses" ("id", "kind", "name", "length_m", "points", "listed", "stops", "last_stop_id", "former_places", "created_at") OVERRIDING SYSTEM VALUE VALUES
  ('35289bbb-dc24-472a-86c8-fb96e070a2a5', 'real', '公園の道', '1200', '20', 'true', '[{"id": 1, "atM": 0, "lat": 35.68, "lng": 139.76, "name": "公園の門", "caption": "", "photoKey": null}, {"id": 2, "atM": 500, "lat": 35.684, "lng": 139.762, "name": "池", "caption": "", "photoKey": null}, {"id": 3, "atM": 1200, "lat": 35.686, "lng": 139.768, "name": "丘", "caption": "", "photoKey": null}]', '3', '[]', '2027-10-12 00:00:21.35+00'),
  ('29e190a4-0d84-4e6d-ac1f-fa951b14232f', 'virtual', '海の道', '9000', '40', 'true', '[{"id": 1, "atM": 0, "lat": 35, "lng": 139.4, "name": "港", "caption": "海が見えます。", "photoKey": "bee32375-7a7e-4560-9bcb-18801722e45b"}, {"id": 2, "atM": 3000, "lat": 35.1, "lng": 139.4, "name": "岬", "caption": "海が見えます。", "photoKey": "bee32375-7a7e-4560-9bcb-18801722e45b"}, {"id": 3, "atM": 9000, "lat": 35.2, "lng": 139.4, "name": "灯台", "caption": "海が見えます。", "photoKey": "bee32375-7a7e-4560-9bcb-18801722e45b"}]', '3', '[]', '2027-10-12 00:00:21.451+00');
INSERT INTO "event_entries" ("resident_id", "event_id", "status", "registered_at", "attended_at") OVERRIDING SYSTEM VALUE VALUES
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '8d4fa2eb-3f5c-47a5-84a5-5b6a8dc4ceae', 'attended', '2027-10-12 00:00:31.096+00', '2027-10-12 00:00:31.268+00');
INSERT INTO "events" ("id", "title", "starts_at", "place", "capacity", "points", "qr_secret", "manual_code", "seats_taken", "attended") OVERRIDING SYSTEM VALUE VALUES
  ('8d4fa2eb-3f5c-47a5-84a5-5b6a8dc4ceae', '秋の健康まつり', '2027-10-12 00:00:30.971+00', '中央公園', '10', '100', '8oNwK-qTy7bU937XawveCsJaGYhs834-1HQPtnYi7lI', 'GSG69W3G', '1', '1');
INSERT INTO "export_log" ("id", "officer", "exported_at", "subject") OVERRIDING SYSTEM VALUE VALUES
  ('1', 'demo', '2027-10-12 00:01:00.598+00', '{"kind": "balances"}');
INSERT INTO "group_members" ("resident_id", "group_id") OVERRIDING SYSTEM VALUE VALUES
  ('21783e54-d955-42ea-9f53-5f386a70eaad', 'e2621b12-cdef-4d68-9f03-91177302cfd8');
INSERT INTO "groups" ("id", "name", "join_code", "sample") OVERRIDING SYSTEM VALUE VALUES
  ('e2621b12-cdef-4d68-9f03-91177302cfd8', '朝の会', 'BZ6MHZZX', 'false');
INSERT INTO "job_runs" ("name", "started_at") OVERRIDING SYSTEM VALUE VALUES
  ('close-days', '2027-10-12 00:00:19.931+00'),
  ('purge-deleted-accounts', '2027-10-12 00:00:19.993+00'),
  ('finish-courses', '2027-10-12 00:00:20.007+00'),
  ('sweep-stop-photos', '2027-10-12 00:00:20.047+00'),
  ('rebuild-rankings', '2027-10-12 00:00:20.098+00'),
  ('forget-guesses', '2027-10-12 00:00:20.217+00'),
  ('embedded-upkeep', '2027-10-12 00:00:20.249+00'),
  ('expire-link-codes', '2027-10-12 00:01:00.369+00');
INSERT INTO "ledger" ("id", "resident_id", "day", "amount", "reason", "ref_id", "title") OVERRIDING SYSTEM VALUE VALUES
  ('1', '21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-12', '300', 'survey', '9cee056f-af5b-4721-a1b6-422a14456cf2', '健康の調査'),
  ('2', '21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-12', '100', 'event', '8d4fa2eb-3f5c-47a5-84a5-5b6a8dc4ceae', '秋の健康まつり'),
  ('3', '21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-12', '50', 'checkup', '2027', NULL),
  ('4', '21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-12', '-200', 'transfer', '238b215b-869f-4688-a48e-376737d06e90', NULL),
  ('5', '21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-11', '3', 'steps', '', NULL),
  ('6', '21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-12', '1', 'vital', '', NULL),
  ('7', 'be8f8234-3eee-405a-aa06-6dc6dcdc5868', '2027-10-12', '300', 'survey', '9cee056f-af5b-4721-a1b6-422a14456cf2', '健康の調査'),
  ('8', 'be8f8234-3eee-405a-aa06-6dc6dcdc5868', '2027-10-11', '5', 'steps', '', NULL),
  ('9', 'be8f8234-3eee-405a-aa06-6dc6dcdc5868', '2027-10-12', '-100', 'transfer', 'e9b1936a-936a-4053-b8ce-38548ff92bec', NULL),
  ('10', 'da90e55e-208a-4769-84ca-3ae55d220c7a', '2027-10-12', '300', 'survey', '9cee056f-af5b-4721-a1b6-422a14456cf2', '健康の調査'),
  ('11', 'da90e55e-208a-4769-84ca-3ae55d220c7a', '2027-10-11', '5', 'steps', '', NULL),
  ('12', 'da90e55e-208a-4769-84ca-3ae55d220c7a', '2027-10-12', '-100', 'transfer', 'c7767e9d-0c18-4d0f-87d0-c6a0d8e79e96', NULL),
  ('13', 'afa88cbf-a469-429f-9d80-8d1486eb8a74', '2027-10-12', '300', 'survey', '9cee056f-af5b-4721-a1b6-422a14456cf2', '健康の調査'),
  ('14', 'afa88cbf-a469-429f-9d80-8d1486eb8a74', '2027-10-11', '5', 'steps', '', NULL),
  ('15', 'afa88cbf-a469-429f-9d80-8d1486eb8a74', '2027-10-12', '-100', 'transfer', '1fd1497b-69c5-4bfe-901d-853b0e04deff', NULL),
  ('16', 'afa88cbf-a469-429f-9d80-8d1486eb8a74', '2027-10-12', '-100', 'transfer', 'f1574ca8-4e88-4604-89a2-8f8eafa3cd4f', NULL);
INSERT INTO "meals" ("resident_id", "date", "slot", "id", "eaten", "note", "created_at", "updated_at", "counted") OVERRIDING SYSTEM VALUE VALUES
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-12', 'breakfast', '23d34a9c-1a50-4386-a469-d1d96f036af0', 'true', 'ごはんとみそ汁', '2027-10-12 00:00:35.788+00', '2027-10-12 00:00:35.961+00', 'true');
INSERT INTO "officer_sign_ins" ("token_hash", "officer_id", "expires_at") OVERRIDING SYSTEM VALUE VALUES
  ('odjkbw3o7fLYY1WPDSGQIRG4AMG51G54k2c12rVBk5U', '49f1a534-1de9-4b20-890d-3850becaeace', '2027-10-12 08:00:21.105+00');
INSERT INTO "officers" ("id", "name", "password_salt", "password_hash") OVERRIDING SYSTEM VALUE VALUES
  ('49f1a534-1de9-4b20-890d-3850becaeace', 'demo', 'tmIcu3geZQZeM7gtb3iOPzicsg7PoeN_gXEtvwHo8Iw', '1ZFrguh2I_TbO5BSetJYX9qljRC8BE_Jquq32JjiL8o');
INSERT INTO "photos" ("key", "jpeg") OVERRIDING SYSTEM VALUE VALUES
  ('bee32375-7a7e-4560-9bcb-18801722e45b', E'\\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080001000103012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000006ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2001e04ffd9'),
  ('c7adfad4-9f4d-424b-bc82-3bf6678afb74', E'\\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080001000103012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000006ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2001e04ffd9');
INSERT INTO "ranking_snapshots" ("id", "ready", "ranked_at", "this_month", "last_month", "compared") OVERRIDING SYSTEM VALUE VALUES
  ('1', 'true', '2027-10-12 00:00:20.099+00', '2027-10-01', '2027-09-01', '{"lastMonth": {"to": "2027-09-11", "from": "2027-09-01"}, "thisMonth": {"to": "2027-10-11", "from": "2027-10-01"}}');
INSERT INTO "redemptions" ("id", "resident_id", "request_id", "points", "link_code", "status", "created_at", "expires_at", "claimed_at", "claimed_by_officer", "claim_request_id") OVERRIDING SYSTEM VALUE VALUES
  ('238b215b-869f-4688-a48e-376737d06e90', '21783e54-d955-42ea-9f53-5f386a70eaad', 'e69c0e1d-0a79-40c4-8ced-0d77dea10731', '200', 'CEFEAYYBYSZE', 'issued', '2027-10-12 00:00:32.012+00', '2027-10-19 00:00:32.012+00', NULL, NULL, NULL),
  ('e9b1936a-936a-4053-b8ce-38548ff92bec', 'be8f8234-3eee-405a-aa06-6dc6dcdc5868', '81a0308d-860f-4b06-bed8-50db74da8644', '100', 'VG5FWDHBK5YX', 'claimed', '2027-10-12 00:01:00.305+00', '2027-10-19 00:01:00.305+00', '2027-10-12 00:01:00.335+00', NULL, 'order-1'),
  ('c7767e9d-0c18-4d0f-87d0-c6a0d8e79e96', 'da90e55e-208a-4769-84ca-3ae55d220c7a', '5cb74e47-e9d6-42ad-9941-7662be898632', '100', 'X4HNHVDM2EEQ', 'claimed', '2027-10-12 00:01:00.389+00', '2027-10-19 00:01:00.389+00', '2027-10-12 00:01:00.421+00', NULL, 'order-1'),
  ('1fd1497b-69c5-4bfe-901d-853b0e04deff', 'afa88cbf-a469-429f-9d80-8d1486eb8a74', 'd156b0b7-e743-43f3-963e-107012d67761', '100', 'AYQ3E6KRK9V3', 'claimed', '2027-10-12 00:01:00.471+00', '2027-10-19 00:01:00.471+00', '2027-10-12 00:01:00.505+00', NULL, 'order-1'),
  ('f1574ca8-4e88-4604-89a2-8f8eafa3cd4f', 'afa88cbf-a469-429f-9d80-8d1486eb8a74', '4d43216a-52c3-437b-8446-a50f545e1496', '100', 'BP9EKXHM3B9E', 'issued', '2027-10-12 00:01:00.512+00', '2027-10-19 00:01:00.512+00', NULL, NULL, NULL);
INSERT INTO "residents" ("id", "nickname", "birth_year", "sex", "company_id", "height_cm", "sample", "registered_on", "created_at", "deleted_at", "registration", "device_id", "phone_serial", "token_hash", "token_salt", "balance", "pending_day", "revision") OVERRIDING SYSTEM VALUE VALUES
  ('be8f8234-3eee-405a-aa06-6dc6dcdc5868', 'うめ', '1950', NULL, NULL, NULL, 'false', '2027-10-12', '2027-10-12 00:01:00.121+00', NULL, 'A9uYH-uicjqINny80qVQXRgT-tQEOW-tUNNqA_5PyOQ', '7a5620da-e2ca-4a1b-9496-e4a336a6e9a2', '1', 'GCVb87oWVe0I_Oipws0y6zpqcvuPAoBYtXEtZMMOTn8', NULL, '205', NULL, '6'),
  ('21783e54-d955-42ea-9f53-5f386a70eaad', 'はなこ', '1954', NULL, 'eefd8a89-c37c-4ccc-b81f-e2a8a621ec28', '170', 'false', '2027-10-12', '2027-10-12 00:00:29.16+00', NULL, '9vyJurqfqadOXonyW-ma4_yXJs5wqD5QaPb7spVnY08', 'ad750548-5ebc-4bbd-9176-3d3c11cadc9a', '1', 'qJz2Xv74Bp0S3ctLHmQx7-qjnaXjJJhXf6YX2PJ03ZU', NULL, '254', '2027-10-12', '18'),
  ('afa88cbf-a469-429f-9d80-8d1486eb8a74', 'まつ', '1950', NULL, NULL, NULL, 'false', '2027-10-12', '2027-10-12 00:01:00.203+00', '2027-10-12 00:01:00.551+00', '5KXUnu-UzW4RRRkLYJwDEifp_10knRo2V-NLYQCO3fs', NULL, '1', NULL, NULL, '105', NULL, '9'),
  ('da90e55e-208a-4769-84ca-3ae55d220c7a', 'たけ', '1950', NULL, NULL, NULL, 'false', '2027-10-12', '2027-10-12 00:01:00.178+00', NULL, 'Wq03LS65L5SD6q5yuVXvd97isWBv8EqPbWEXZAmlacY', '7a5620da-e2ca-4a1b-9496-e4a336a6e9a2', '1', 'WOwzQ2A5_ENR6dOND5vuEmUIZgWSClilfTcP29b-ZrA', NULL, '205', NULL, '7');
INSERT INTO "retired_tokens" ("token_hash", "reason") OVERRIDING SYSTEM VALUE VALUES
  ('zyH20S5tmMcNkGEoSbhOhdg0QuLE2XC74wxgHuuP7QI', 'account_deleted');
INSERT INTO "step_days" ("resident_id", "date", "steps", "read_at", "synced_at", "phone_serial", "counted", "source") OVERRIDING SYSTEM VALUE VALUES
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-11', '8100', '2027-10-12 00:00:32.899+00', '2027-10-12 00:00:33.249+00', '1', 'true', 'sensor'),
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '2027-10-12', '5000', '2027-10-12 00:00:32.899+00', '2027-10-12 00:00:33.249+00', '1', 'true', 'sensor'),
  ('be8f8234-3eee-405a-aa06-6dc6dcdc5868', '2027-10-11', '12000', '2027-10-12 00:01:00.271+00', '2027-10-12 00:01:00.273+00', '1', 'true', 'platform'),
  ('da90e55e-208a-4769-84ca-3ae55d220c7a', '2027-10-11', '12000', '2027-10-12 00:01:00.371+00', '2027-10-12 00:01:00.375+00', '1', 'true', 'platform'),
  ('afa88cbf-a469-429f-9d80-8d1486eb8a74', '2027-10-11', '12000', '2027-10-12 00:01:00.453+00', '2027-10-12 00:01:00.455+00', '1', 'true', 'platform');
INSERT INTO "survey_answers" ("resident_id", "survey_id", "answers", "submitted_at") OVERRIDING SYSTEM VALUE VALUES
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '9cee056f-af5b-4721-a1b6-422a14456cf2', '["よく歩きます"]', '2027-10-12 00:00:30.919+00'),
  ('be8f8234-3eee-405a-aa06-6dc6dcdc5868', '9cee056f-af5b-4721-a1b6-422a14456cf2', '["よく歩きます"]', '2027-10-12 00:01:00.243+00'),
  ('da90e55e-208a-4769-84ca-3ae55d220c7a', '9cee056f-af5b-4721-a1b6-422a14456cf2', '["よく歩きます"]', '2027-10-12 00:01:00.348+00'),
  ('afa88cbf-a469-429f-9d80-8d1486eb8a74', '9cee056f-af5b-4721-a1b6-422a14456cf2', '["よく歩きます"]', '2027-10-12 00:01:00.443+00');
INSERT INTO "surveys" ("id", "title", "points", "closes_at", "questions", "revision", "questions_locked", "answer_count") OVERRIDING SYSTEM VALUE VALUES
  ('9cee056f-af5b-4721-a1b6-422a14456cf2', '健康の調査', '300', '2027-11-11 00:00:21.467+00', '[{"kind": "text", "text": "感想", "required": false}]', '1', 'true', '4');
INSERT INTO "transfer_codes" ("resident_id", "code_hash", "expires_at", "used_at", "claim") OVERRIDING SYSTEM VALUE VALUES
  ('da90e55e-208a-4769-84ca-3ae55d220c7a', '98NHe9D1UvkKId1WEJxNUbH8Z325Q7UvjrdMiSZDpXI', '2027-10-13 00:01:00.589+00', NULL, NULL);
INSERT INTO "vitals" ("resident_id", "id", "type", "value1", "value2", "value3", "measured_at", "created_at", "updated_at", "counted_on") OVERRIDING SYSTEM VALUE VALUES
  ('21783e54-d955-42ea-9f53-5f386a70eaad', '26762253-d93e-4af5-b2e1-438c08aba4c3', 'bp', '128', '79', '66', '2027-10-12 00:00:34.287+00', '2027-10-12 00:00:35.244+00', '2027-10-12 00:00:35.244+00', '2027-10-12');
INSERT INTO "wrong_guesses" ("key", "count", "forgotten_at") OVERRIDING SYSTEM VALUE VALUES
  ('0hhFR1vNYpBEMbFdsGCkrf-UmZxyjdI50fgJ1PxiCC8', '0', '2027-10-12 00:15:21.023+00'),
  ('RtmoxptrtFcwbATGdKjjY1-VS0pqQNPQYhDesA-d9KE', '0', '2027-10-12 00:15:21.012+00'),
  ('JeA2QaP9vRpLEMhhqOIGmJ3FhaA-jB5-5g3TslqxCBg', '0', '2027-10-12 00:15:29.16+00'),
  ('wOKXamk_VdDP38fyzeYM6BnAmZb1OpfSTGyt3YR_nx8', '0', '2027-10-12 00:15:31.22+00');
SELECT setval('ledger_id_seq', 16);
SELECT setval('ranking_snapshots_id_seq', 1);
SELECT setval('export_log_id_seq', 1);
