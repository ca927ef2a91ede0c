<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Jotfold</string>
    <string name="new_note">New note</string>
    <string name="widget_name">Folder or note</string>
    <string name="widget_description">Keep a folder or a note on your home screen.</string>
    <string name="widget_choose_target">Choose a folder or note</string>
    <string name="widget_empty_folder">No notes in this folder</string>
    <string name="widget_new_note_in_folder">New note in %1$s</string>
    <string name="widget_folder">Folder</string>
    <string name="widget_note">Note</string>
    <string name="widget_search_hint">Search folders and notes</string>
    <string name="widget_no_results">Nothing matches. To list an older note here, pin it in Jotfold.</string>
    <string name="widget_empty_catalog">Nothing to show yet. Open Jotfold and write a note, then add the widget again.</string>
    <string name="widget_preview_title">Groceries</string>
    <string name="widget_preview_excerpt">Oat milk, eggs, butter\nTwo lemons\nCoffee beans\nSomething for Sunday</string>
    <string name="deadline_today">Today</string>
    <string name="deadline_one_day_left">1 day left</string>
    <string name="deadline_days_left">%1$,d days left</string>
    <string name="deadline_one_day_overdue">1 day overdue</string>
    <string name="deadline_days_overdue">%1$,d days overdue</string>
</resources>
