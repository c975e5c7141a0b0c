<resources>
    <string name="app_name" translatable="false">Naklen</string>
    <string name="mark_letter_path" translatable="false">M31.5 39.7h8.4l.8 4.3c2.4-3.3 5.9-5 10-5 7 0 11 3.9 11 11.5V69h-10V52.2c0-3.3-1.6-5-4.7-5-3.3 0-5.5 2.4-5.5 6V69h-10z</string>
    <string name="mark_dot_path" translatable="false">M66 64a5.4 5.4 0 1 1 10.8 0 5.4 5.4 0 1 1-10.8 0z</string>
</resources>
