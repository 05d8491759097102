#!/bin/sh
# Regenerates the images from mark.svg and the alert sound. Needs Chromium, ImageMagick and SoX.
set -eu
cd "$(dirname "$0")"

GREEN='#4ade80'
WHITE='#f8fafc'
SLATE='#0f172a'
temp_directory=$(mktemp -d)
trap 'rm -r "$temp_directory"' EXIT

# render_mark NAME BODY_COLOR ACCENT_COLOR
render_mark() {
  sed -e "s/$GREEN/BODY/g; s/$WHITE/$3/g; s/BODY/$2/g" \
    -e 's/<svg /<svg width="1024" height="1024" /' mark.svg >"$temp_directory/$1.svg"
  "${CHROMIUM_PATH:-chromium}" --headless --no-sandbox --hide-scrollbars --window-size=1200,1400 \
    --user-data-dir="$temp_directory/profile" --default-background-color=00000000 \
    --screenshot="$temp_directory/$1.png" "file://$temp_directory/$1.svg" 2>/dev/null
}

# write_image MARK_NAME MARK_SIZE CANVAS_SIZE BACKGROUND OUTPUT_PATH
write_image() {
  convert "$temp_directory/$1.png" -crop 1024x1024+0+0 +repage -resize "$2x$2" \
    -background "$4" -gravity center -extent "$3x$3" -strip -define png:compression-level=9 "$5"
}

render_mark on-dark "$GREEN" "$WHITE"
render_mark on-light '#16a34a' "$SLATE"
render_mark greyscale '#ffffff' '#b3b3b3'
render_mark white '#ffffff' '#ffffff'

# PNG24 has no alpha channel, which the App Store requires of an icon.
write_image on-dark 760 1024 "$SLATE" PNG24:../images/icon.png
write_image on-dark 760 1024 none PNG32:../images/icon-dark.png
write_image greyscale 760 1024 black PNG24:../images/icon-tinted.png
write_image on-dark 700 1024 "$SLATE" PNG24:../images/watch-icon.png
# Android's safe zone is a circle of 66/108 of the canvas.
write_image on-dark 520 1024 none PNG32:../images/adaptive-icon.png
write_image white 520 1024 none PNG32:../images/adaptive-icon-monochrome.png
write_image white 90 96 none PNG32:../images/notification-icon.png
write_image on-light 640 768 none PNG32:../images/splash-light.png
write_image on-dark 640 768 none PNG32:../images/splash-dark.png
convert ../images/icon.png -gravity center -extent 860x860 -define icon:auto-resize=32,16 \
  ../../dev/public/favicon.ico

# A rising three-note chime, played twice: unlike a monitor's or defibrillator's repeated tone.
sox -R -n -r 22050 -c 1 -b 16 "$temp_directory/chime.wav" \
  synth 0.14 triangle E6 fade t 0.005 0.14 0.04 : \
  synth 0.14 triangle A6 fade t 0.005 0.14 0.04 : \
  synth 0.42 triangle C#7 fade t 0.005 0.42 0.3 pad 0 0.15
sox -R "$temp_directory/chime.wav" ../sounds/on_scene_alert.wav repeat 1 gain -n -1
